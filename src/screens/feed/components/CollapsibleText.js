import {useRecyclingState} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../../constants/theme';
import {shouldCollapseText} from '../../../domain/feed/posts';
import ContentText from './ContentText';
import TextAction from './TextAction';

const COLLAPSED_LINE_COUNT = 5;

const CollapsibleText = ({record, startsExpanded = false, ...props}) => {
  const {t} = useTranslation();
  const [isCollapsed, setIsCollapsed] = useRecyclingState(!startsExpanded, [
    record.id,
    startsExpanded,
  ]);

  if (!shouldCollapseText(record.data.body)) {
    return <ContentText record={record} {...props} />;
  }
  return (
    <View style={styles.text}>
      <ContentText
        record={record}
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
        {...props}
      />
      <TextAction
        label={t(isCollapsed ? 'feed.showMore' : 'feed.showLess')}
        onPress={() => setIsCollapsed(!isCollapsed)}
      />
    </View>
  );
};

const styles = StyleSheet.create({text: {gap: SPACING.xs}});

export default CollapsibleText;
