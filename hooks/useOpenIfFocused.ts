import { router, useNavigation, type Href } from 'expo-router';

/** Opens the result of a request, unless the user has moved to another screen while waiting. */
export function useOpenIfFocused(): (href: Href) => void {
  const navigation = useNavigation();
  return (href) => {
    if (navigation.isFocused()) router.push(href);
  };
}
