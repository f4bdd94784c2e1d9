import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {RADII, SPACING} from '../../constants/theme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import Button from '../Button';
import Text, {MAX_TITLE_FONT_SCALE} from '../Text';

// The second tap of a double tap would otherwise answer the dialog that the first one opened.
const INPUT_DELAY_MS = 350;

/** A null `cancelLabel` leaves only the confirming button. */
const ConfirmDialog = ({
  title,
  body,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const [acceptsInput, setAcceptsInput] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setAcceptsInput(true), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Portal>
      <Modal
        visible
        overlayAccessibilityLabel={t('common.close')}
        onDismiss={() => onAnswer(false)}
        contentContainerStyle={styles.dialog}>
        <View role="alertdialog" aria-label={title} style={styles.content}>
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.text}>
            <Text
              role="heading"
              variant="titleLarge"
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
              {title}
            </Text>
            {Boolean(body) && <Text color="onSurfaceVariant">{body}</Text>}
          </ScrollView>
          <View style={styles.actions}>
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
            />
            {cancelLabel !== null && (
              <Button
                variant="plain"
                label={cancelLabel ?? t('common.cancel')}
                onPress={() => onAnswer(false)}
              />
            )}
          </View>
        </View>
      </Modal>
      {!acceptsInput && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </Portal>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    dialog: {
      width: '88%',
      maxWidth: 400,
      maxHeight: '90%',
      alignSelf: 'center',
      borderRadius: RADII.hero,
      backgroundColor: colors.surface,
    },
    // Only the text scrolls, so the buttons stay in view.
    content: {
      flexShrink: 1,
      gap: SPACING.lg,
      paddingTop: SPACING.xl,
      paddingBottom: SPACING.lg,
    },
    text: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.xl,
      paddingBottom: SPACING.xs,
    },
    actions: {gap: SPACING.xs, paddingHorizontal: SPACING.xl},
  });

export default ConfirmDialog;
