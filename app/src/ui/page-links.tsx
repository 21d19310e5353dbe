// Links to the server's public pages. They leave the app, so they belong on a parent's screens.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { serverUrl } from '../platform/server-url';
import { openPage } from '../platform/web-pages';
import { t } from '../text/t';
import { Button } from './button';

export function PageLinks(): ReactNode {
  return (
    <View style={styles.links}>
      {Object.entries(t.account.pages).map(([page, label]) => (
        <Button
          key={page}
          label={label}
          icon="ph:arrow-square-out"
          iconAt="end"
          tone="quiet"
          size="small"
          onPress={() => openPage(`${serverUrl}/${page}`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
