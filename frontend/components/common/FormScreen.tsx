import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SubmitLockContext } from '../../hooks/common/useSubmitLock';
import { createStyles } from '../theme/createStyles';
import { GUTTER, spacing } from '../theme/tokens';
import { BackHeader } from './BackHeader';
import { Button } from './Button';
import { OfflineBanner } from './OfflineBanner';
import { ScreenFooter } from './ScreenFooter';
import { Row } from './Stack';

/** Room for the footer and for the error line under the focused field. */
const KEYBOARD_CLEARANCE = 120;

interface FormScreenProps {
  title: string;
  submitLabel: string;
  onSubmit: () => void;
  isSubmitting?: boolean;
  isSubmitDisabled?: boolean;
  headerActions?: ReactNode;
  /** Shown above the submit button, such as upload progress. */
  footer?: ReactNode;
  /** Icon buttons that share the submit button's line. */
  toolbar?: ReactNode;
  children: ReactNode;
}

export function FormScreen({
  title,
  submitLabel,
  onSubmit,
  isSubmitting,
  isSubmitDisabled,
  headerActions,
  footer,
  toolbar,
  children,
}: FormScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isSubmitLocked, setIsSubmitLocked] = useState(false);
  return (
    <View style={styles.screen}>
      <BackHeader title={title} isClose>
        {headerActions}
      </BackHeader>
      <OfflineBanner />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <SubmitLockContext value={setIsSubmitLocked}>{children}</SubmitLockContext>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter bottomInset={insets.bottom}>
          {footer}
          <Row gap="sm">
            {toolbar}
            <Button
              label={submitLabel}
              size="large"
              isLoading={isSubmitting}
              disabled={isSubmitDisabled || isSubmitLocked}
              onPress={onSubmit}
              style={styles.submit}
            />
          </Row>
        </ScreenFooter>
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  submit: { flex: 1, paddingHorizontal: spacing.sm },
  content: {
    gap: spacing.xl,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxxl,
  },
}));
