import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {useMemo, useRef, useState} from 'react';
import {AccessibilityInfo, Keyboard, StyleSheet} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {Portal, Snackbar} from 'react-native-paper';
import {GUTTER, RADII} from '../../constants/theme';
import {DialogOpenContext, OverlayContext} from '../../hooks/useOverlays';
import {formatError} from '../../i18n/formatters';
import ActionSheet from './ActionSheet';
import ConfirmDialog from './ConfirmDialog';

/** The app's one source of snackbars, confirmation dialogs and action sheets. */
const OverlayProvider = ({children}) => {
  const [snackbar, setSnackbar] = useState(null);
  const [dialogs, setDialogs] = useState([]);
  const [actionSheet, setActionSheet] = useState(null);
  const nextIdRef = useRef(0);

  const overlays = useMemo(() => {
    /** `action` is `{label, onPress}`. */
    const showSnackbar = (message, action) => {
      AccessibilityInfo.announceForAccessibility(message);
      setSnackbar({id: nextIdRef.current++, message, action});
    };
    return {
      showSnackbar,
      showError: error => showSnackbar(formatError(error.code)),
      /** Takes `{title, body, confirmLabel, cancelLabel?, isDestructive?}` and resolves to the answer. */
      confirmAction: options => {
        Keyboard.dismiss();
        return new Promise(resolve =>
          setDialogs(queued => [...queued, {options, resolve}]),
        );
      },
      /** Takes `{title?, subtitle?, actions}`. Actions are `ActionRow` props; falsy ones are skipped. */
      showActionSheet: options =>
        setActionSheet({id: nextIdRef.current++, options}),
    };
  }, []);

  const [dialog] = dialogs;
  const answerDialog = isConfirmed => {
    setDialogs(queued => queued.filter(other => other !== dialog));
    dialog.resolve(isConfirmed);
  };

  return (
    <OverlayContext value={overlays}>
      <DialogOpenContext value={Boolean(dialog)}>
        {/* Sheets render in this provider, so it is inside both contexts. */}
        <BottomSheetModalProvider>
          {children}
          {actionSheet && (
            <ActionSheet
              key={actionSheet.id}
              {...actionSheet.options}
              onDismiss={() =>
                setActionSheet(current =>
                  current === actionSheet ? null : current,
                )
              }
            />
          )}
        </BottomSheetModalProvider>
      </DialogOpenContext>
      {dialog && <ConfirmDialog {...dialog.options} onAnswer={answerDialog} />}
      {snackbar && (
        <Portal>
          <KeyboardStickyView
            pointerEvents="box-none"
            style={styles.snackbarLayer}>
            <Snackbar
              key={snackbar.id}
              visible
              duration={4000}
              action={snackbar.action}
              onDismiss={() => setSnackbar(null)}
              style={styles.snackbar}>
              {snackbar.message}
            </Snackbar>
          </KeyboardStickyView>
        </Portal>
      )}
    </OverlayContext>
  );
};

const styles = StyleSheet.create({
  // The bottom offset clears the tab bar and a screen's footer button.
  snackbarLayer: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 68,
    left: 0,
  },
  snackbar: {marginHorizontal: GUTTER, borderRadius: RADII.control},
});

export default OverlayProvider;
