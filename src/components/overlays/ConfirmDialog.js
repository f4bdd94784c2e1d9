import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {RADII, SPACING} from '../../constants/theme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import Button from '../Button';
import Text from '../Text';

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

  return (
    <Portal>
      <Modal
        visible
        overlayAccessibilityLabel={t('common.close')}
        onDismiss={() => onAnswer(false)}
        contentContainerStyle={styles.dialog}>
        <ScrollView
          role="alertdialog"
          aria-label={title}
          contentContainerStyle={styles.content}>
          <Text role="heading" variant="titleLarge">
            {title}
          </Text>
          {Boolean(body) && <Text color="onSurfaceVariant">{body}</Text>}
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
        </ScrollView>
      </Modal>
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
    content: {gap: SPACING.sm, padding: SPACING.xl, paddingBottom: SPACING.lg},
    actions: {gap: SPACING.xs, marginTop: SPACING.md},
  });

export default ConfirmDialog;
