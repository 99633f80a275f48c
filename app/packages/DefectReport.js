import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Banner } from '../../components/Banner.js';
import { SectionLabel } from '../../components/SectionLabel.js';
import { SPACING } from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeProvider.js';
import { formatCount } from '../../domain/text/formatNumber.js';
import { describeDefect, formatDefectLocation } from './defectMessages.js';

const describePackageDefect = (defect) => ({
  location: formatDefectLocation(defect),
  reason: describeDefect(defect),
});

function DefectRow({ defect: { location, reason } }) {
  const { colors } = useTheme();
  return (
    <View accessible style={[styles.row, { borderColor: colors.border }]}>
      <AppText variant="caption" weight="medium">
        {location ?? 'The whole file'}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {reason}
      </AppText>
    </View>
  );
}

/** Shows an "invalidPackage" `failure`: its first defect as a warning, then the others. */
export function DefectReport({
  failure: { defects, isTruncated },
  describe = describePackageDefect,
}) {
  const [{ location, reason }, ...otherDefects] = defects.map(describe);

  return (
    <>
      <Banner
        tone="warning"
        message={['Package invalid', location, reason].filter(Boolean).join(': ')}
      />
      {otherDefects.length > 0 && (
        <SectionLabel>{formatCount(otherDefects.length, 'more defect')}</SectionLabel>
      )}
      {otherDefects.map((defect, index) => (
        <DefectRow key={index} defect={defect} />
      ))}
      {isTruncated && (
        <AppText color="textSecondary">Only the first {defects.length} defects are listed.</AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.md, borderLeftWidth: 2 },
});
