import { View } from 'react-native';
import { SheetRows } from '../../../components/RowGroup.js';
import { SectionLabel } from '../../../components/SectionLabel.js';

export function OptionSection({ label, children }) {
  return (
    <View>
      <SectionLabel>{label}</SectionLabel>
      <SheetRows>{children}</SheetRows>
    </View>
  );
}
