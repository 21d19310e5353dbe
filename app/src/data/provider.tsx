// Starts the data layer on the real device, and hands it to the screens.
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { newId } from '../platform/ids';
import { watchNetwork } from '../platform/network';
import { keepAppOffline } from '../platform/offline-app';
import { dropPicture, keepPicture } from '../platform/picture-cache';
import { watchPresence } from '../platform/presence';
import { serverUrl } from '../platform/server-url';
import { storage } from '../platform/storage';
import { refusalText } from '../text/refusals';
import { t } from '../text/t';
import type { Device, Notice } from './device';
import { Tablet } from './tablet';
import { TabletContext, type Toast } from './tablet-context';

function announce(notice: Notice, toast: Toast): void {
  if (notice.kind === 'delayed') toast(t.sync.delayed, 'info');
  else toast(refusalText(notice.code), 'error');
}

function realDevice(toast: Toast): Device {
  return {
    serverUrl,
    storage,
    newId,
    fetch: (request, init) => fetch(request, init),
    openSocket: (url) => new WebSocket(url),
    pictures: { keep: keepPicture, drop: dropPicture },
    clock: {
      now: () => Date.now(),
      after(ms, task) {
        const timer = setTimeout(task, ms);
        return () => clearTimeout(timer);
      },
    },
    random: Math.random,
    notify: (notice) => announce(notice, toast),
  };
}

export function DataProvider({
  toast,
  children,
}: {
  toast: Toast;
  children: ReactNode;
}): ReactNode {
  const [data] = useState(() => ({ tablet: new Tablet(realDevice(toast)), toast }));
  const { tablet } = data;
  const started = useStore(tablet.state, (state) => state.started);

  useEffect(() => {
    void tablet.start();
    keepAppOffline();
    const stopWatchingNetwork = watchNetwork((connected) => tablet.connection.hint(connected));
    const stopWatchingPresence = watchPresence((inFront) => tablet.setInFront(inFront));
    return () => {
      stopWatchingNetwork();
      stopWatchingPresence();
      void tablet.stop();
    };
  }, [tablet]);

  const noteTouch = (): boolean => {
    tablet.noteActivity();
    return false;
  };
  return (
    <TabletContext value={data}>
      <View style={styles.fill} onStartShouldSetResponderCapture={noteTouch}>
        {started && children}
      </View>
    </TabletContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
