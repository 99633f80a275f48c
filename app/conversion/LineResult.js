import { Buffer } from 'buffer';
import { Image } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { ActionLine } from '../../components/document/blocks/ActionLine.js';
import { CalloutBlock } from '../../components/document/blocks/CalloutBlock.js';
import { InlineContent } from '../../components/document/InlineContent.js';
import { FirstLineIcon } from '../../components/FirstLineIcon.js';
import { ILLUSTRATION_BACKGROUND } from '../../constants/colors.js';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { listSpans } from '../../domain/conversion/boldText.js';
import { CONTAINER_TYPES, getFullText, joinCellTexts } from '../../domain/conversion/rows.js';
import { isTableRow, listCellTexts } from '../../domain/conversion/tableText.js';
import { ROW_TYPES } from '../../domain/conversion/workbook/columns.js';

const PICTURE_SIZE = 160;
const UNLABELLED_TYPES = ['text', 'heading', 'listItem', 'tableRow', 'image'];
const EMPHASISED_TYPES = ['title', 'heading', 'tableHeader', ...CONTAINER_TYPES];

export const getTypeTitle = (type) =>
  ROW_TYPES.find(({ key }) => key === type)?.title ?? 'Checklist title';

export const getShownText = (row) =>
  isTableRow(row) ? joinCellTexts(listCellTexts(getFullText(row))) : getFullText(row);

function Picture({ image: { bytes, extension, width, height } }) {
  const uri = useMemo(() => {
    const subtype = extension === 'png' ? 'png' : 'jpeg';
    return `data:image/${subtype};base64,${Buffer.from(bytes).toString('base64')}`;
  }, [bytes, extension]);
  const scale = PICTURE_SIZE / Math.max(width, height);
  const size = { width: width * scale, height: height * scale };
  return <Image alt="Picture" source={uri} style={[styles.picture, size]} />;
}

export function StepLine({ step: { role, text, response, segments } }) {
  const action = {
    challenge: listSpans(text, segments),
    response: response ? [{ text: response }] : null,
    crewRole: role || null,
  };
  return (
    <View style={styles.step}>
      <FirstLineIcon name="ellipse-outline" size={24} />
      <View style={styles.stepText}>
        <ActionLine action={action} />
      </View>
    </View>
  );
}

function LineContent({ row }) {
  const { type, image } = row;
  const text = getShownText(row);
  const spans = listSpans(text, row.segments);
  if (type === 'step') return <StepLine step={row} />;
  if (['note', 'caution', 'warning'].includes(type)) {
    return <CalloutBlock block={{ type, content: spans }} />;
  }
  return (
    <>
      {!UNLABELLED_TYPES.includes(type) && <AppText variant="label">{getTypeTitle(type)}</AppText>}
      {image && <Picture image={image} />}
      {Boolean(text) && (
        <InlineContent
          weight={EMPHASISED_TYPES.includes(type) ? 'semibold' : undefined}
          content={type === 'listItem' ? [{ text: '•  ' }, ...spans] : spans}
        />
      )}
    </>
  );
}

const listSettings = ({ timer, repeats, link, msns }) =>
  [
    timer && `Timer ${timer}`,
    repeats && `Repeats: ${repeats}`,
    link && `To ${link}`,
    msns && `MSN ${msns}`,
  ].filter(Boolean);

/** Shows what `row` becomes in the handbook. */
export function LineResult({ row }) {
  if (row.isOmitted) return <AppText color="textSecondary">Left out</AppText>;
  const settings = listSettings(row);

  return (
    <View style={{ paddingLeft: row.level * SPACING.lg }}>
      <LineContent row={row} />
      {settings.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {settings.join(' · ')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.sm },
  stepText: { flex: 1 },
  picture: { borderRadius: RADIUS.control, backgroundColor: ILLUSTRATION_BACKGROUND },
});
