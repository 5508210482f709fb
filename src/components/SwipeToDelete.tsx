import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createThemedStyles } from '../context/ThemeContext';
import { radius, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SwipeToDeleteProps extends PropsWithChildren {
  itemName: string;
  onDelete: () => void;
}

/** In a recycling list, give it the item's id as `key`, so that an open row does not pass to another item. */
export function SwipeToDelete({ itemName, onDelete, children }: SwipeToDeleteProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);
  const renderDeleteButton = (): ReactNode => (
    <Touchable
      aria-label={t('common.deleteItem', { name: itemName })}
      onPress={() => onDelete()}
      style={[styles.button, !isOpen && styles.hidden]}
    >
      <Icon name="trash-can-outline" color="onBrand" />
      <AppText variant="captionStrong" color="onBrand">
        {t('common.delete')}
      </AppText>
    </Touchable>
  );
  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
    >
      {children}
      {isOpen && (
        <Pressable
          role="button"
          aria-label={t('common.cancel')}
          onPress={() => swipeableRef.current?.close()}
          style={StyleSheet.absoluteFill}
        />
      )}
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles(colors => ({
  hidden: { opacity: 0 },
  button: {
    minWidth: 84,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.destructive,
  },
}));
