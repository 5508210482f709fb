import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { City } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { CitySheet, getCityTitle } from '../../../components/form/CitySheet';
import { useInputStyles } from '../../../components/form/inputStyles';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useAppDispatch } from '../../../redux/hooks';
import { chooseHomeCity } from '../../../redux/offers';

/** One row with its label inside, so that the verdict below it starts high on the screen. */
export function HomeCityButton({ homeCity }: { homeCity: City | undefined }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const styles = useInputStyles();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('offer.compare.homeCity');
  const cityTitle = homeCity ? getCityTitle(homeCity, t) : t('fields.city.placeholder');
  return (
    <>
      <Touchable
        aria-label={`${label}: ${cityTitle}`}
        onPress={() => setIsOpen(true)}
        style={styles.box}
      >
        <Icon name="home-outline" size={20} />
        <AppText color="secondaryText" style={styles.value}>
          {label} <AppText variant="label">{cityTitle}</AppText>
        </AppText>
        <Icon name="chevron-down" />
      </Touchable>
      <CitySheet
        title={label}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        selectedCity={homeCity}
        onSelect={city => dispatch(chooseHomeCity(city.id))}
      />
    </>
  );
}
