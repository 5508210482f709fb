import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CSS_PIXELS_PER_POINT } from '../../src/domain/resume/render/renderDocument';
import type { DocumentViewProps } from '../../src/services/resumeServices';

/** A scaled iframe stands in for the WebView. */
export function BrowserDocumentView({
  document,
  accessibilityLabel,
  isThumbnail = false,
}: DocumentViewProps): ReactNode {
  const [viewWidth, setViewWidth] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const width = Math.ceil(document.widthPt * CSS_PIXELS_PER_POINT);
  const height = Math.max(contentHeight, document.heightPt * CSS_PIXELS_PER_POINT);
  const scale = viewWidth / width;
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setViewWidth(previous => nativeEvent.layout.width || previous)}
    >
      <div
        tabIndex={isThumbnail ? undefined : 0}
        style={{ overflowY: isThumbnail ? 'hidden' : 'auto' }}
      >
        <div style={{ height: height * scale, overflow: 'hidden' }}>
          <iframe
            title={accessibilityLabel}
            srcDoc={document.html}
            inert={isThumbnail}
            onLoad={event =>
              setContentHeight((event.currentTarget.contentDocument?.body.scrollHeight ?? 0) + 1)
            }
            style={{
              width,
              height,
              scale,
              transformOrigin: '0 0',
              border: 0,
              pointerEvents: 'none',
            }}
          />
        </div>
      </div>
    </View>
  );
}
