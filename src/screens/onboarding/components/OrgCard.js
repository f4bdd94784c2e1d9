import {StyleSheet, View} from 'react-native';
import {ThemeProvider, useTheme} from 'react-native-paper';
import FoldedCorner from '../../../components/FoldedCorner';
import Illustration from '../../../components/Illustration';
import ListRow from '../../../components/ListRow';
import OrgAvatar from '../../../components/OrgAvatar';
import {DARK_THEME, RADII, SPACING} from '../../../constants/theme';
import {useIsShortScreen} from '../../../hooks/useIsShortScreen';

const OrgCard = ({name, subtitle, trailing}) => {
  const {teamColors} = useTheme();
  const aspectRatio = useIsShortScreen() ? 3 : 2;
  return (
    <View>
      <View style={styles.card}>
        <Illustration
          name="cover-tiles"
          height="auto"
          preserveAspectRatio="xMidYMin slice"
          style={{aspectRatio}}
        />
        <ThemeProvider theme={DARK_THEME}>
          <ListRow
            leading={<OrgAvatar name={name} size={44} />}
            title={name}
            subtitle={subtitle}
            trailing={trailing}
            style={styles.row}
          />
        </ThemeProvider>
      </View>
      <FoldedCorner flapColor={teamColors.indigo.base} />
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: RADII.hero,
    backgroundColor: DARK_THEME.colors.surface,
  },
  row: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.lg},
});

export default OrgCard;
