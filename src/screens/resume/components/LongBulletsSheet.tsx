import { useNavigation } from '@react-navigation/native';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { BottomSheet } from '../../../components/modal/BottomSheet';
import { Touchable } from '../../../components/Touchable';
import { MAX_BULLET_LENGTH } from '../../../domain/resume/limits';
import type { LongBullet } from '../../../domain/resume/longBullets';
import { formatItemName } from '../../../domain/resume/sections';
import { spacing } from '../../../theme';
import { useResumeId } from '../hooks/useResume';
import { describeBulletExcess } from './describeBulletExcess';

interface LongBulletsSheetProps {
  bullets: LongBullet[];
  onDismissed: () => void;
}

/** Lists the bullets that block an export, and opens the field of the chosen one. */
export function LongBulletsSheet({ bullets, onDismissed }: LongBulletsSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resumeId = useResumeId();
  const [isVisible, setIsVisible] = useState(true);
  const [selectedBullet, setSelectedBullet] = useState<LongBullet>();
  const count = bullets.length;

  function selectBullet(bullet: LongBullet | undefined): void {
    setSelectedBullet(bullet);
    setIsVisible(false);
  }

  function openSelectedBullet(): void {
    onDismissed();
    if (!selectedBullet) return;
    const { kind, item, id } = selectedBullet;
    navigation.navigate('ResumeItem', { resumeId, kind, itemId: item.id, focusedField: id });
  }

  return (
    <BottomSheet
      title={t('resume.export.longBullets.title', { count })}
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
      onHidden={openSelectedBullet}
      footer={
        <Button
          label={t('resume.export.longBullets.action', { count })}
          onPress={() => selectBullet(bullets[0])}
        />
      }
    >
      <AppText color="secondaryText">
        {t('resume.export.longBullets.text', { max: MAX_BULLET_LENGTH })}
      </AppText>
      {bullets.map(bullet => (
        <Fragment key={bullet.id}>
          <Divider />
          <Touchable onPress={() => selectBullet(bullet)} style={styles.row}>
            <View style={styles.text}>
              <AppText variant="captionStrong" color="secondaryText">
                {formatItemName(bullet.item) || t('resume.item.untitled')}
              </AppText>
              <AppText numberOfLines={2}>{bullet.text}</AppText>
              <AppText variant="caption" color="error">
                {describeBulletExcess(bullet.text, t)}
              </AppText>
            </View>
            <Icon name="chevron-right" />
          </Touchable>
        </Fragment>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xs },
  text: { flex: 1, gap: spacing.xs },
});
