import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Resume } from '../../../api/generated';
import { useServices } from '../../../context/ServicesContext';
import { createThemedStyles } from '../../../context/ThemeContext';
import { renderDocument } from '../../../domain/resume/render/renderDocument';

/** Smaller than paper, so that the typefaces stay recognizable. */
const THUMBNAIL_PAGE_SIZE = { widthPt: 420, heightPt: 510 };

interface DocumentPageProps extends Partial<Pick<Resume, 'templateId'>> {
  resume: Resume;
  isThumbnail?: boolean;
}

/** Shows the HTML that the PDF is printed from, in `templateId` or the resume's own template. */
export function DocumentPage({
  resume,
  templateId = resume.templateId,
  isThumbnail = false,
}: DocumentPageProps): ReactNode {
  const { t } = useTranslation();
  const { DocumentView } = useServices();
  const styles = useStyles();
  const document = useMemo(
    () => renderDocument({ ...resume, templateId }, isThumbnail ? THUMBNAIL_PAGE_SIZE : undefined),
    [isThumbnail, resume, templateId],
  );
  const template = t(`resume.templates.${templateId}.name`);
  return (
    <View
      aria-hidden={isThumbnail}
      style={
        isThumbnail
          ? [styles.thumbnail, { aspectRatio: document.widthPt / document.heightPt }]
          : styles.fullSize
      }
    >
      <DocumentView
        document={document}
        isThumbnail={isThumbnail}
        accessibilityLabel={t('resume.preview.page', { template })}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  thumbnail: {
    overflow: 'hidden',
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.onBrand,
    pointerEvents: 'none',
  },
  fullSize: { flex: 1, overflow: 'hidden' },
}));
