import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {TEAM_HUES} from '../constants/theme';
import {selectByHash} from '../domain/selectByHash';
import Icon from './Icon';

/** `team` is `{id, hue?, icon?}`. */
const TeamAvatar = ({team, size = 40}) => {
  const {base} =
    useTheme().teamColors[team.hue ?? selectByHash(TEAM_HUES, team.id)];
  return (
    <View
      style={[
        styles.square,
        {
          width: size,
          height: size,
          borderRadius: size * 0.32,
          backgroundColor: base,
        },
      ]}>
      <Icon
        name={team.icon ?? 'account-group-outline'}
        size={size * 0.52}
        color="onPrimaryFixed"
      />
    </View>
  );
};

const styles = StyleSheet.create({
  square: {alignItems: 'center', justifyContent: 'center'},
});

export default TeamAvatar;
