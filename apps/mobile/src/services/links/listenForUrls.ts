import { Linking } from 'react-native';

/** The runtime can outlive an Android activity or an iOS scene. Each has its own root view. */
interface RootViewHandlers {
  /** launchUrl is the iOS scene's. There, Linking.getInitialURL knows only the first scene. */
  handleMount(launchUrl: string | undefined): Promise<void>;
  handleUnmount(): void;
}

/** Calls listener once for each URL that opens the app, whatever state the app was in. */
export function listenForUrls(listener: (url: string) => void): RootViewHandlers {
  let lastEventUrl: string | null = null;

  Linking.addEventListener('url', ({ url }) => {
    lastEventUrl = url;
    listener(url);
  });

  return {
    async handleMount(launchUrl) {
      const url = launchUrl ?? (await Linking.getInitialURL());
      // An activity that Android recreates for a new intent can report it both ways.
      if (url && url !== lastEventUrl) listener(url);
    },
    handleUnmount() {
      lastEventUrl = null;
    },
  };
}
