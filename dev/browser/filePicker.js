import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { createRoot } from 'react-dom/client';
import { Appearance } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ThemeProvider } from '../../context/ThemeProvider.js';
import { settingsChanged, settingsSlice } from '../../store/settings/settingsSlice.js';
import { FileDialog } from './FileDialog.js';

/** Like a phone's picker, the dialog is outside the app: it has its own React root. */
function showFileDialog(themeStore) {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);

  return new Promise((resolve) => {
    root.render(
      <Provider store={themeStore}>
        <ThemeProvider>
          <SafeAreaProvider>
            <FileDialog onPick={resolve} />
          </SafeAreaProvider>
        </ThemeProvider>
      </Provider>,
    );
  }).finally(() => {
    root.unmount();
    container.remove();
  });
}

/** Offers the sample files or a file on disk. */
export function createBrowserFilePicker() {
  const themeStore = configureStore({ reducer: combineSlices(settingsSlice) });
  // The app passes its theme to system dialogs through this function, which react-native-web lacks.
  Appearance.setColorScheme = (scheme) =>
    themeStore.dispatch(settingsChanged({ theme: scheme === 'unspecified' ? 'system' : scheme }));

  return {
    async pickFile() {
      const file = await showFileDialog(themeStore);
      return (
        file && {
          name: file.name,
          sizeBytes: file.size,
          readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        }
      );
    },
  };
}
