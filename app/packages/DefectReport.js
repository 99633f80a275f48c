import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Banner } from '../../components/Banner.js';
import { SectionLabel } from '../../components/SectionLabel.js';
import { SPACING } from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeProvider.js';
import { formatCount } from '../../domain/text/formatNumber.js';
import { describeDefect, formatDefectLocation, formatInvalidPackage } from './defectMessages.js';

function DefectRow({ defect }) {
  const { colors } = useTheme();
  return (
    <View accessible style={[styles.row, { borderColor: colors.border }]}>
      <AppText variant="caption" weight="medium">
        {formatDefectLocation(defect) ?? 'ZIP file'}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {describeDefect(defect)}
      </AppText>
    </View>
  );
}

/** Shows an "invalidPackage" `failure`: its first defect as a warning, then the others. */
export function DefectReport({ failure: { defects, isTruncated } }) {
  const [firstDefect, ...otherDefects] = defects;

  return (
    <>
      <Banner tone="warning" message={formatInvalidPackage({ defects: [firstDefect] })} />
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
