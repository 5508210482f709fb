import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { BottomSheet } from '../../../components/modal/BottomSheet';
import type { OfferAction } from '../useOfferActions';

const MENU_ITEMS = [
  { action: 'negotiate', titleKey: 'negotiation.write', icon: 'creation', tone: 'ai' },
  { action: 'edit', titleKey: 'common.edit', icon: 'pencil-outline', tone: 'brand' },
  {
    action: 'duplicate',
    titleKey: 'offer.list.duplicate',
    icon: 'content-duplicate',
    tone: 'brand',
  },
  { action: 'delete', titleKey: 'common.delete', icon: 'trash-can-outline', tone: 'error' },
] as const;

interface OfferActionSheetProps {
  title: string;
  /** Reports the choice after the sheet has closed, so that a toast or screen is not covered. */
  onHidden: (action: OfferAction | null) => void;
}

/** Opens when mounted. */
export function OfferActionSheet({ title, onHidden }: OfferActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const [choice, setChoice] = useState<{ action: OfferAction | null }>();
  return (
    <BottomSheet
      title={title}
      isVisible={!choice}
      onClose={() => setChoice({ action: null })}
      onHidden={() => onHidden(choice?.action ?? null)}
    >
      <View>
        {MENU_ITEMS.map(({ action, titleKey, icon, tone }) => (
          <ListRow
            key={action}
            title={t(titleKey)}
            icon={icon}
            tone={tone}
            trailing={null}
            onPress={() => setChoice({ action })}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
