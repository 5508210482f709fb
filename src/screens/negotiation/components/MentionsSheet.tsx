import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Script } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { BottomSheet } from '../../../components/modal/BottomSheet';
import { getExcerpt, type AnchorMention } from '../../../domain/negotiation/anchorMentions';
import { usePeriodMoney } from '../../../hooks/usePeriodMoney';

interface MentionsSheetProps {
  script: Script;
  newAnchorAmount: string;
  mentions: AnchorMention[];
  onConfirm: (mentions: AnchorMention[]) => void;
  onHidden: () => void;
}

/** Opens when mounted, and asks which of `mentions` are the anchor. */
export function MentionsSheet({
  script,
  newAnchorAmount,
  mentions,
  onConfirm,
  onHidden,
}: MentionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatPay } = usePeriodMoney(script);
  const [isVisible, setIsVisible] = useState(true);
  // The justification holds the evidence, where an equal amount is usually another figure.
  const [selectedMentions, setSelectedMentions] = useState(
    mentions.filter(({ sectionName }) => sectionName !== 'justification'),
  );

  function toggleMention(mention: AnchorMention): void {
    setSelectedMentions(
      selectedMentions.includes(mention)
        ? selectedMentions.filter(other => other !== mention)
        : [...selectedMentions, mention],
    );
  }

  function confirmSelection(): void {
    onConfirm(selectedMentions);
    setIsVisible(false);
  }

  return (
    <BottomSheet
      title={t('negotiation.mentions.title')}
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
      onHidden={onHidden}
      footer={<Button label={t('negotiation.mentions.confirm')} onPress={confirmSelection} />}
    >
      <AppText color="secondaryText">
        {t('negotiation.mentions.hint', {
          amount: formatPay(script.anchorAmount),
          newAmount: formatPay(newAnchorAmount),
        })}
      </AppText>
      <View>
        {mentions.map(mention => (
          <CheckboxRow
            key={`${mention.sectionName}/${mention.startIndex}`}
            label={t('negotiation.mentions.excerpt', {
              heading: t(`negotiation.sections.${mention.sectionName}`),
              excerpt: getExcerpt(script, mention),
            })}
            isChecked={selectedMentions.includes(mention)}
            onToggle={() => toggleMention(mention)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
