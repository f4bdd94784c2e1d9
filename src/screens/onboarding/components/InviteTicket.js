import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import FoldedCorner from '../../../components/FoldedCorner';
import IconButton from '../../../components/IconButton';
import Illustration from '../../../components/Illustration';
import OrgAvatar from '../../../components/OrgAvatar';
import QrCode from '../../../components/QrCode';
import Text from '../../../components/Text';
import {BRAND_COLORS, RADII, SPACING} from '../../../constants/theme';
import {buildInviteLink, formatInviteCode} from '../../../domain/inviteCode';
import {useCopyText} from '../../../hooks/useCopyText';
import {useIsShortScreen} from '../../../hooks/useIsShortScreen';
import {useThemedStyles} from '../../../hooks/useThemedStyles';

const NOTCH_SIZE = 24;
// The header fits between the avatar and the folded corner.
const MAX_HEADER_FONT_SCALE = 1.4;

const InviteTicket = ({orgName, code}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const copyText = useCopyText();
  const qrCodeSize = useIsShortScreen() ? 128 : 188;

  return (
    <View style={styles.ticket}>
      <View style={styles.header}>
        <OrgAvatar name={orgName} />
        <View style={styles.fill}>
          <Text
            variant="bodySmall"
            color="onPrimaryFixed"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {t('onboarding.invite.invitedTo')}
          </Text>
          <Text
            variant="titleMedium"
            color="onPrimaryFixed"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            numberOfLines={2}
            style={styles.orgName}>
            {orgName}
          </Text>
        </View>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('onboarding.invite.qrCode')}
        style={styles.qrCode}>
        <QrCode
          value={buildInviteLink(code)}
          size={qrCodeSize}
          color={BRAND_COLORS.navy}
        />
        <Illustration
          name="logo-light"
          width={qrCodeSize / 4}
          height={qrCodeSize / 4}
          style={styles.logo}
        />
      </View>
      <View style={styles.perforation}>
        <View style={styles.notch} />
        <Svg height={2} style={styles.fill}>
          <Line
            x1="0"
            y1="1"
            x2="100%"
            y2="1"
            stroke={BRAND_COLORS.navy}
            strokeOpacity={0.4}
            strokeWidth={1.5}
            strokeDasharray="6 6"
          />
        </Svg>
        <View style={styles.notch} />
      </View>
      <View style={styles.footer}>
        <View style={styles.fill}>
          <Text variant="bodySmall" color="onPrimaryFixed">
            {t('onboarding.join.code')}
          </Text>
          <Text
            selectable
            testID="invite-code"
            variant="headlineMedium"
            adjustsFontSizeToFit
            numberOfLines={1}
            color="onPrimaryFixed"
            style={styles.code}>
            {formatInviteCode(code)}
          </Text>
        </View>
        <IconButton
          tone="overlay"
          size={48}
          icon="content-copy"
          label={t('onboarding.invite.copyCode')}
          onPress={() => copyText(formatInviteCode(code))}
        />
      </View>
      <FoldedCorner size={56} flapColor="primaryFixedFlap" />
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    ticket: {
      paddingVertical: SPACING.lg,
      borderRadius: RADII.hero,
      backgroundColor: colors.primaryFixed,
    },
    fill: {flex: 1},
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingLeft: SPACING.lg,
      paddingRight: 60,
    },
    // A right-to-left name stays beside its avatar.
    orgName: {textAlign: 'left'},
    qrCode: {
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      marginTop: SPACING.lg,
      padding: 18,
      borderRadius: RADII.card,
      backgroundColor: BRAND_COLORS.white,
    },
    logo: {
      position: 'absolute',
      padding: 2,
      borderRadius: RADII.checkbox,
      backgroundColor: BRAND_COLORS.white,
    },
    perforation: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      marginHorizontal: -NOTCH_SIZE / 2,
      marginTop: SPACING.sm,
    },
    notch: {
      width: NOTCH_SIZE,
      height: NOTCH_SIZE,
      borderRadius: RADII.pill,
      backgroundColor: colors.background,
    },
    footer: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SPACING.xl,
      paddingRight: SPACING.lg,
    },
    code: {letterSpacing: 2.5},
  });

export default InviteTicket;
