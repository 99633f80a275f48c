import { useRef } from 'react';
import { Button } from '../../components/Button.js';
import { IconTile } from '../../components/IconTile.js';
import { ListRow } from '../../components/ListRow.js';
import { SheetRows } from '../../components/RowGroup.js';
import { SectionLabel } from '../../components/SectionLabel.js';
import { Sheet } from '../../components/Sheet.js';
import { SAMPLE_FILES } from '../sampleFiles.js';

async function fetchSampleFile(name) {
  const response = await fetch(`/${name}`);
  return new File([await response.blob()], name);
}

/** `onPick` receives a File, a promise of one, or null when the user cancels. */
export function FileDialog({ onPick }) {
  const inputRef = useRef(null);

  return (
    <Sheet
      title="Choose a file"
      onClose={() => onPick(null)}
      footer={
        <Button
          label="Browse this computer"
          icon="folder-open-outline"
          variant="secondary"
          onPress={() => inputRef.current.click()}
        />
      }
    >
      <SectionLabel>Fictional samples, not for flight</SectionLabel>
      <SheetRows>
        {SAMPLE_FILES.map(({ name, title, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} />}
            title={title}
            subtitle={name}
            onPress={() => onPick(fetchSampleFile(name))}
          />
        ))}
      </SheetRows>
      <input
        ref={inputRef}
        type="file"
        aria-label="File on this computer"
        hidden
        onChange={(event) => onPick(event.target.files[0])}
      />
    </Sheet>
  );
}
