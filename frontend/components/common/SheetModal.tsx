import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/common/useBackButton';
import { useTranslation } from '../../hooks/common/useTranslation';
import { createStyles } from '../theme/createStyles';
import { GUTTER, radius, spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { SheetLayer } from './SheetLayers';
import { Row } from './Stack';
import { Text } from './Text';

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.55} />
    </View>
  );
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

interface SheetModalProps {
  onClose: () => void;
  /** Without a height, the sheet fits its content. */
  height?: `${number}%`;
  children: ReactNode;
}

/** Opens when it mounts and slides away when it unmounts. */
export function SheetModal({ onClose, height, children }: SheetModalProps): ReactElement {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  useBackButton(onClose);

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function handleDismiss(): void {
    // The library also reports the end of the exit animation, when the owner may have reopened.
    if (isMountedRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      snapPoints={height && [height]}
      enableDynamicSizing={height === undefined}
      topInset={insets.top + spacing.xxl}
      keyboardBehavior={height ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      containerComponent={SheetLayer}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      {children}
    </BottomSheetModal>
  );
}

interface SheetTitleProps {
  title?: string;
  onClose: () => void;
}

export function SheetTitle({ title, onClose }: SheetTitleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.titleRow}>
      <View style={styles.title}>
        {title !== undefined && (
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      <IconButton
        icon="close"
        color="textSecondary"
        label={t('common.actions.close')}
        onPress={onClose}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  titleRow: { paddingLeft: GUTTER, paddingRight: GUTTER / 2 },
  title: { flex: 1 },
}));
