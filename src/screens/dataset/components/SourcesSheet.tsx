import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import type { Attribution } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import type { ModalProps } from '../../../components/modal/AppModal';
import { BottomSheet } from '../../../components/modal/BottomSheet';
import { Notice } from '../../../components/Notice';
import { spacing } from '../../../theme';

function SourceEntry({ source }: { source: Attribution }): ReactNode {
  const { t } = useTranslation();
  const [hasLinkError, setHasLinkError] = useState(false);
  const { name, publisher, vintage, licence, url, notice, usedFor } = source;
  return (
    <View style={styles.entry}>
      <View style={styles.text}>
        <View>
          <AppText variant="label">{name}</AppText>
          <AppText variant="caption" color="secondaryText">
            {t('dataset.sources.publisher', { publisher, vintage })}
          </AppText>
        </View>
        <AppText variant="caption">{usedFor}</AppText>
        <AppText variant="caption" color="secondaryText">
          {t('dataset.sources.licence', { licence })}
        </AppText>
        {notice !== '' && (
          <AppText variant="caption" color="secondaryText">
            {notice}
          </AppText>
        )}
        {hasLinkError && (
          <Notice tone="warning" message={t('dataset.sources.openFailed', { url })} />
        )}
      </View>
      <IconButton
        icon="open-in-new"
        size={20}
        color="link"
        accessibilityLabel={t('dataset.sources.open', { name })}
        onPress={() => void Linking.openURL(url).catch(() => setHasLinkError(true))}
      />
    </View>
  );
}

interface SourcesSheetProps extends Pick<ModalProps, 'isVisible' | 'onClose'> {
  title: string;
  sources: Attribution[];
}

export function SourcesSheet({ sources, ...sheetProps }: SourcesSheetProps): ReactNode {
  return (
    <BottomSheet {...sheetProps}>
      {sources.map((source, index) => (
        <Fragment key={`${source.name} ${source.url}`}>
          {index > 0 && <Divider />}
          <SourceEntry source={source} />
        </Fragment>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -spacing.sm },
  text: { flex: 1, gap: spacing.xs },
});
