import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Touchable } from '../../../components/Touchable';
import { sizes } from '../../../theme';
import { useBulletSplit } from '../hooks/useBulletSplit';

/** Renders nothing for a `text` of one sentence. */
export function SplitBulletButton({
  bulletId,
  text,
}: {
  bulletId: string;
  text: string;
}): ReactNode {
  const { t } = useTranslation();
  const split = useBulletSplit(bulletId, text);
  if (!split) return null;
  const count = split.sentenceCount;
  return (
    <Touchable
      aria-label={t('resume.bullets.split', { count })}
      onPress={split.splitBullet}
      style={styles.touchTarget}
    >
      <Badge icon="call-split" label={t('resume.bullets.splitShort', { count })} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
