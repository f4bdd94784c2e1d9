import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import MemberAvatar from './MemberAvatar';

const MAX_AVATAR_COUNT = 3;

/** The first few of `userIds`, overlapping. `borderColor` is the theme role of what is behind them. */
const AvatarStack = ({userIds, size = 28, borderColor = 'background'}) => {
  const {colors} = useTheme();
  return (
    <View style={styles.stack}>
      {userIds.slice(0, MAX_AVATAR_COUNT).map((userId, index) => (
        <MemberAvatar
          key={userId}
          userId={userId}
          size={size}
          style={[
            styles.avatar,
            index > 0 && styles.overlapping,
            {borderColor: colors[borderColor]},
          ]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  stack: {flexDirection: 'row'},
  avatar: {borderWidth: 2},
  overlapping: {marginLeft: -8},
});

export default AvatarStack;
