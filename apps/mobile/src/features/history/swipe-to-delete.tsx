import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { createThemedStyles, useTheme } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

interface SwipeToDeleteProps {
  /** The list recycles a row for other items, which must not appear swiped open. */
  itemId: string;
  onDelete: () => void;
  /** `isSwiped` is true from the start of a drag until the row has closed again. */
  children: (isSwiped: boolean) => ReactNode;
}

/** Reveals a Delete button at the end of its row. */
export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  const { isRtl } = useTheme();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [swipe, setSwipe] = useState<{ itemId: string; isOpen: boolean }>();
  const isSwiped = swipe?.itemId === itemId;
  useEffect(() => swipeableRef.current?.reset(), [itemId]);

  const buttonContent = (
    <View style={styles.button}>
      <Icon icon={Trash} color="surface" />
      <Text variant="caption" weight="500" color="surface" isCentered maxFontSizeMultiplier={1.2}>
        {t('common.delete')}
      </Text>
    </View>
  );

  function renderAction(): ReactElement {
    return (
      <View aria-hidden style={styles.action}>
        {buttonContent}
      </View>
    );
  }

  return (
    <View>
      <Swipeable
        ref={swipeableRef}
        overshootLeft={false}
        overshootRight={false}
        renderLeftActions={isRtl ? renderAction : undefined}
        renderRightActions={isRtl ? undefined : renderAction}
        onSwipeableOpenStartDrag={() => setSwipe({ itemId, isOpen: false })}
        onSwipeableOpen={() => setSwipe({ itemId, isOpen: true })}
        onSwipeableCloseStartDrag={() => setSwipe({ itemId, isOpen: false })}
        onSwipeableClose={() => setSwipe(undefined)}
        childrenContainerStyle={styles.foreground}
      >
        {children(isSwiped)}
      </Swipeable>
      {/* Swipeable's empty right panel covers its left one and takes its touches, so the button lies above both. */}
      {isSwiped && swipe.isOpen && (
        <Touchable onPress={onDelete} style={[styles.action, styles.overlay]}>
          {buttonContent}
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  foreground: { backgroundColor: colors.surface },
  action: { width: 100, padding: SPACING.sm },
  overlay: { position: 'absolute', top: 0, bottom: 0, end: 0, backgroundColor: colors.surface },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.field,
    backgroundColor: colors.danger,
  },
}));
