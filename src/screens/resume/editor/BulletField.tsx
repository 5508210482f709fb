import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../context/ServicesContext';
import { checkBullet } from '../../../domain/resume/ats/textRules';
import type { ItemAddress } from '../../../domain/resume/edits';
import { MAX_BULLET_LENGTH } from '../../../domain/resume/limits';
import { isBlank } from '../../../domain/resume/sections';
import { spacing } from '../../../theme';
import { ImproveButton } from '../ai/DraftButtons';
import { useResumeText } from '../hooks/useResumeText';
import { bindBullet } from './bindings';
import { CountedInput } from './CountedInput';
import { SplitBulletButton } from './SplitBulletButton';

interface BulletFieldProps {
  address: ItemAddress;
  bulletId: string;
  label: string;
  autoFocus: boolean;
}

export function BulletField({ address, bulletId, label, autoFocus }: BulletFieldProps): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { discardPrompt, ...text } = useResumeText(bindBullet(address, bulletId, createId));
  const [rule] = checkBullet(text.value, address.kind);
  const isTooLong = rule === 'longBullet';
  return (
    <View style={styles.row}>
      <View style={[styles.input, isTooLong && styles.fullWidth]}>
        <CountedInput
          {...text}
          aria-label={label}
          placeholder={t(
            address.kind === 'education'
              ? 'resume.bullets.coursePlaceholder'
              : 'resume.bullets.placeholder',
          )}
          lengthLimit={MAX_BULLET_LENGTH}
          warning={rule && !isTooLong ? t(`resume.bullets.warnings.${rule}`) : undefined}
          autoFocus={autoFocus}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
        />
      </View>
      {isTooLong && <SplitBulletButton bulletId={bulletId} text={text.value} />}
      {address.kind !== 'education' && (
        <ImproveButton
          target={{ ...address, bulletId }}
          bulletLabel={label}
          isDisabled={isBlank(text.value) || text.error !== undefined}
        />
      )}
      {discardPrompt}
    </View>
  );
}

// The button wraps below the text on a narrow screen, with large text, or for a long bullet.
const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingBottom: spacing.xs,
  },
  input: { flexGrow: 1, flexBasis: 180, marginBottom: -spacing.xs },
  fullWidth: { flexBasis: '100%' },
});
