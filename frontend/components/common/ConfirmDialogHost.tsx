import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useBackButton } from '../../hooks/common/useBackButton';
import { useTranslation } from '../../hooks/common/useTranslation';
import { answerConfirmation, useDialogStore, type Confirmation } from '../../store/dialogStore';
import { createStyles } from '../theme/createStyles';
import { GUTTER, radius, shadows, spacing, TRANSITION_DURATION_MS } from '../theme/tokens';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { OverlayTarget } from './OverlayTarget';
import { Row } from './Stack';
import { Text } from './Text';

function cancelConfirmation(): void {
  answerConfirmation(false);
}

// Not a native Modal: iOS cannot present a picker or a browser while one is being dismissed.
function ConfirmDialog({ confirmation }: { confirmation: Confirmation }): ReactElement {
  const { title, message, confirmLabel, cancelLabel, isDestructive, icon } = confirmation;
  const { t } = useTranslation();
  const styles = useStyles();
  useBackButton(cancelConfirmation);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Animated.View
      role="alertdialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={cancelConfirmation}
      entering={FadeIn.duration(TRANSITION_DURATION_MS)}
      style={styles.scrim}
    >
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <IconTile
            icon={icon ?? (isDestructive ? 'warning-amber' : 'help-outline')}
            tone={isDestructive ? 'danger' : 'primary'}
            size={52}
          />
          <Text role="heading" variant="heading" align="center" style={styles.title}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="bodySmall" color="textSecondary" align="center">
              {message}
            </Text>
          )}
        </ScrollView>
        <Row gap="sm">
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.actions.cancel')}
            onPress={cancelConfirmation}
            style={styles.button}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answerConfirmation(true)}
            style={styles.button}
          />
        </Row>
      </View>
    </Animated.View>
  );
}

/** Shows the question that `confirmAction` is waiting on, above `children`. */
export function ConfirmDialogHost({ children }: { children: ReactNode }): ReactElement {
  const confirmation = useDialogStore((state) => state.confirmation);
  return (
    <>
      <OverlayTarget isCovered={confirmation !== null}>{children}</OverlayTarget>
      {confirmation && <ConfirmDialog confirmation={confirmation} />}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'center',
    padding: GUTTER,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '80%',
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radius.xl,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  content: { alignItems: 'center', gap: 6, paddingTop: spacing.xs },
  title: { marginTop: spacing.sm },
  button: { flex: 1, alignSelf: 'stretch', paddingHorizontal: spacing.sm },
}));
