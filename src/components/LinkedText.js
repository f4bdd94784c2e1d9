import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {FONT_FAMILIES} from '../constants/theme';
import {splitTextSegments} from '../domain/textSegments';
import {useAdapters} from '../hooks/useClient';
import {useOverlays} from '../hooks/useOverlays';
import Text from './Text';

/** A `Text` whose links open on tap. `children` is a string; a tap on one of `mentions` calls `onPressMention(userId)`. */
const LinkedText = ({
  variant,
  linkColor = 'primary',
  mentions,
  onPressMention,
  children,
  ...props
}) => {
  const {t} = useTranslation();
  const {links} = useAdapters();
  const {showSnackbar} = useOverlays();
  const segments = useMemo(
    () => splitTextSegments(children, mentions),
    [children, mentions],
  );

  const openUrl = url =>
    links.openUrl(url).catch(() => showSnackbar(t('feed.linkFailed')));

  return (
    <Text variant={variant} {...props}>
      {segments.map(({text, url, userId}, index) =>
        url || userId ? (
          <Text
            key={index}
            role="link"
            variant={variant}
            color={linkColor}
            onPress={() => (url ? openUrl(url) : onPressMention(userId))}
            onLongPress={props.onLongPress}
            style={url ? styles.link : styles.mention}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
};

const styles = StyleSheet.create({
  link: {textDecorationLine: 'underline'},
  mention: {fontFamily: FONT_FAMILIES.bold},
});

export default LinkedText;
