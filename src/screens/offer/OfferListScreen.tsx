import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow, buttonRowStyles } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { HeaderPill } from '../../components/layout/HeaderPill';
import { TabHeader } from '../../components/layout/TabHeader';
import { TabListScreen } from '../../components/layout/TabScreen';
import { SwipeToDelete } from '../../components/SwipeToDelete';
import { usePermissions } from '../../hooks/usePermissions';
import { useAppSelector } from '../../redux/hooks';
import { selectOffers } from '../../redux/offers';
import { OfferActionSheet } from './components/OfferActionSheet';
import { OfferCard } from './components/OfferCard';
import { OfferShortcuts } from './components/OfferShortcuts';
import { SelectionBar } from './components/SelectionBar';
import { useOfferActions } from './useOfferActions';

export function OfferListScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offers = useAppSelector(selectOffers);
  const actions = useOfferActions();
  const { maxComparedOfferCount } = usePermissions();
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const [menuOfferId, setMenuOfferId] = useState<string | null>(null);
  const offerIds = offers.map(offer => offer.id);
  const selectedIds = checkedIds.filter(id => offerIds.includes(id));
  const menuOffer = offers.find(offer => offer.id === menuOfferId);
  const hasOffers = offers.length > 0;
  const canCompare = selectedIds.length >= 2;
  const newOfferAction = {
    label: t('offer.list.new'),
    onPress: () => navigation.navigate('OfferForm'),
  };

  function toggleSelection(id: string): void {
    setCheckedIds(ids => (ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id]));
  }

  return (
    <>
      <TabListScreen
        header={
          <TabHeader
            title={t('offer.list.title')}
            subtitle={
              hasOffers ? t('offer.list.count', { count: offers.length }) : t('offer.list.subtitle')
            }
            action={hasOffers && <HeaderPill icon="plus" {...newOfferAction} />}
          />
        }
        intro={
          <>
            <OfferShortcuts hasCurrentJob={offers.some(offer => offer.data.isCurrentJob)} />
            {hasOffers && (
              <SelectionBar
                offerCount={offers.length}
                selectedCount={selectedIds.length}
                onSelectAll={() => setCheckedIds([...new Set([...selectedIds, ...offerIds])])}
                onClear={() => setCheckedIds([])}
              />
            )}
          </>
        }
        data={offers}
        extraData={checkedIds}
        renderItem={({ item }) => (
          <SwipeToDelete
            key={item.id}
            itemName={item.data.company}
            onDelete={() => actions.delete(item)}
          >
            <OfferCard
              offer={item.data}
              isSelected={selectedIds.includes(item.id)}
              isLocked={selectedIds.indexOf(item.id) >= maxComparedOfferCount}
              onToggle={() => toggleSelection(item.id)}
              onEdit={() => actions.edit(item)}
              onOpenMenu={() => setMenuOfferId(item.id)}
            />
          </SwipeToDelete>
        )}
        emptyState={
          <EmptyState
            icon="scale-balance"
            tone="success"
            title={t('offer.list.emptyTitle')}
            text={t('offer.list.emptyText')}
            action={newOfferAction}
          />
        }
        footer={
          hasOffers && (
            <ButtonRow>
              {offers.length === 1 && (
                <Button
                  icon="plus"
                  label={t('offer.list.addAnother')}
                  onPress={newOfferAction.onPress}
                  style={buttonRowStyles.button}
                />
              )}
              <Button
                style={buttonRowStyles.button}
                icon="scale-balance"
                label={
                  canCompare
                    ? t('offer.list.compareCount', {
                        count: Math.min(selectedIds.length, maxComparedOfferCount),
                      })
                    : t('offer.list.compare')
                }
                isDisabled={!canCompare}
                onPress={() => navigation.navigate('OfferComparison', { offerIds: selectedIds })}
              />
            </ButtonRow>
          )
        }
      />
      {menuOffer && (
        <OfferActionSheet
          title={menuOffer.data.company}
          onHidden={action => {
            setMenuOfferId(null);
            if (action) actions[action](menuOffer);
          }}
        />
      )}
    </>
  );
}
