import {type Href, router} from 'expo-router';

/** A screen opened by a link has nothing behind it, so it names its parent. */
export function goBack(parent: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

export function goHome(): void {
  router.dismissTo('/');
}
