import { KeyboardAvoidingView } from 'react-native';
import { useBannerHeight } from './OfflineFrame';

/**
 * The root view of a screen with inputs. Android needs the padding too, because an edge-to-edge
 * window is not resized. `KeyboardAvoidingView` measures itself within its parent, so it must be
 * told that the offline banner has moved that parent down.
 */
export function KeyboardAvoider(props) {
  const bannerHeight = useBannerHeight();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={bannerHeight} {...props} />
  );
}
