import { TONES } from '../../constants/colors.js';
import { useTheme } from '../../context/ThemeProvider.js';
import { Divider } from '../Divider.js';
import { StatusPill } from '../StatusPill.js';
import { CardHeader } from './CardHeader.js';
import { SeverityIcon } from './SeverityIcon.js';

const MAX_LISTED_MSN_COUNT = 2;

function formatApplicability(applicableMsns) {
  if (applicableMsns.length > MAX_LISTED_MSN_COUNT) return 'MSN specific';
  return `MSN ${applicableMsns.join(', ').replaceAll('-', '–')}`;
}

export function ProcedureHeader({ document, isExpanded, onToggle }) {
  const { colors } = useTheme();
  const { title, tab, severity, applicableMsns } = document;
  const tone = tab === 'EMR' ? TONES[severity] : undefined;

  return (
    <CardHeader
      title={title}
      titleColor={tone?.color}
      icon={<SeverityIcon severity={severity} />}
      status={
        applicableMsns.length > 0 && <StatusPill label={formatApplicability(applicableMsns)} />
      }
      divider={!tone && <Divider />}
      isExpanded={isExpanded}
      onToggle={onToggle}
      style={tone && { backgroundColor: colors[tone.surface] }}
    />
  );
}
