import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppBar from '../../components/AppBar';
import LinkedText from '../../components/LinkedText';
import PageTitle from '../../components/PageTitle';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import Text from '../../components/Text';
import {SPACING} from '../../constants/theme';
import {useThemedStyles} from '../../hooks/useThemedStyles';

/** `params.documentName` is `terms`, `privacy` or `credits`. */
const DocumentScreen = ({route}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const {title, summary, revisionDate, sections} = t(
    `legal.${route.params.documentName}`,
    {
      returnObjects: true,
    },
  );

  return (
    <Screen isScrollable header={<AppBar />}>
      <PageTitle title={title} subtitle={summary} />
      {revisionDate && (
        <Text variant="labelMedium" color="onSurfaceVariant">
          {t('legal.lastUpdated', {date: revisionDate})}
        </Text>
      )}
      {sections.map(({heading, paragraphs}) => (
        <View key={heading} style={styles.section}>
          <SectionHeader title={heading} />
          {paragraphs.map(paragraph => (
            <LinkedText key={paragraph}>{paragraph}</LinkedText>
          ))}
        </View>
      ))}
    </Screen>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    section: {
      gap: SPACING.sm,
      paddingTop: SPACING.lg,
      borderTopWidth: 1,
      borderTopColor: colors.outlineVariant,
    },
  });

export default DocumentScreen;
