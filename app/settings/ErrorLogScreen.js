import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppText } from '../../components/AppText.js';
import { Banner } from '../../components/Banner.js';
import { Card } from '../../components/Card.js';
import { LoadingView } from '../../components/LoadingView.js';
import { Screen } from '../../components/Screen.js';
import { ScreenBody } from '../../components/ScreenBody.js';
import { ShareTextButton } from '../../components/ShareTextButton.js';
import { StatusView } from '../../components/StatusView.js';
import { useServices } from '../../context/ServicesProvider.js';
import packageManifest from '../../package.json' with { type: 'json' };

const SHARE_TITLE = `Crosscheck ${packageManifest.version} error log`;

function ErrorLog({ lines }) {
  const formatLog = () => ({ title: SHARE_TITLE, text: [SHARE_TITLE, ...lines].join('\n') });

  if (lines.length === 0) {
    return (
      <StatusView
        icon="checkmark-circle-outline"
        tone="success"
        title="No errors recorded"
        message="If something fails, you can share the details from here."
      />
    );
  }
  return (
    <ScreenBody>
      <Banner
        tone="primary"
        icon="lock-closed"
        message="The log stays on this device until you share it. It holds no logins, addresses, duties or procedure text."
      />
      <ShareTextButton label="Share log" buildContent={formatLog} />
      <Card>
        {lines.toReversed().map((line) => (
          <AppText key={line} variant="caption" color="textSecondary">
            {line}
          </AppText>
        ))}
      </Card>
    </ScreenBody>
  );
}

export function ErrorLogScreen() {
  const { logger } = useServices();
  const [lines, setLines] = useState(null);

  useFocusEffect(
    useCallback(() => {
      logger.readLines().then(setLines);
    }, [logger]),
  );

  return (
    <Screen title="Error log" subtitle="For your support team">
      {lines ? <ErrorLog lines={lines} /> : <LoadingView message="Opening the log…" />}
    </Screen>
  );
}
