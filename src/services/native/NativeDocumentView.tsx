import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { DocumentViewProps } from '../resumeServices';

export function NativeDocumentView({
  document,
  accessibilityLabel,
  isThumbnail = false,
}: DocumentViewProps): ReactNode {
  return (
    <WebView
      accessibilityLabel={accessibilityLabel}
      source={{ html: document.html }}
      style={styles.webView}
      javaScriptEnabled={false}
      // An address outside the whitelist opens in the browser, so allow all and refuse them below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => request.url === 'about:blank'}
      dataDetectorTypes={['none']}
      scrollEnabled={!isThumbnail}
      showsVerticalScrollIndicator={!isThumbnail}
      // Android otherwise scales the text by the system's font size, and the PDF does not.
      textZoom={100}
      minimumFontSize={1}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
