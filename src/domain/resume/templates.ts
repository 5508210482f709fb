import type { ResumeTemplateId } from '../../api/generated';
import { vResumeTemplateId } from '../../api/generated/valibot.gen';

/** Each stack names an iOS font, then a Linux font, then an Android generic family. */
const FONTS = {
  times: "'Times New Roman', 'Liberation Serif', serif",
  georgia: "Georgia, 'Noto Serif', serif",
  helvetica: "'Helvetica Neue', Arial, 'Liberation Sans', sans-serif",
  avenir: "'Avenir Next', 'Noto Sans', sans-serif",
  condensed: "'Avenir Next Condensed', 'Liberation Sans Narrow', sans-serif-condensed, sans-serif",
  mono: "Menlo, 'Liberation Mono', monospace",
};

export interface Template {
  isAdvanced: boolean;
  bodyFont: string;
  /** For the name and the section headings. */
  displayFont: string;
  /** A PDF reader splits a name at a space of 0.6em or more, which a monospace font has. */
  displayWordSpacingEm?: number;
  bodySizePt: number;
  nameSizePt: number;
  headingSizePt: number;
  lineHeight: number;
  marginPt: number;
  accentColor: string;
  tintColor: string;
  headerAlignment: 'left' | 'center' | 'right';
  headerDecoration: 'none' | 'rule' | 'doubleRule' | 'panel' | 'sideBar' | 'topBar';
  headingAlignment: 'left' | 'center';
  headingDecoration: 'none' | 'rule' | 'thickRule' | 'topRule' | 'twoRules' | 'fill' | 'sideBar';
  /** Which of an item's title and organization comes first, and where its dates go. */
  itemLayout: 'titleFirst' | 'organizationFirst' | 'singleLine' | 'stacked';
  isSubtitleItalic: boolean;
}

const classic: Template = {
  isAdvanced: false,
  bodyFont: FONTS.times,
  displayFont: FONTS.times,
  bodySizePt: 11,
  nameSizePt: 24,
  headingSizePt: 11.5,
  lineHeight: 1.28,
  marginPt: 50,
  accentColor: '#111111',
  tintColor: '#555555',
  headerAlignment: 'center',
  headerDecoration: 'none',
  headingAlignment: 'left',
  headingDecoration: 'rule',
  itemLayout: 'organizationFirst',
  isSubtitleItalic: true,
};

const clean: Template = {
  isAdvanced: false,
  bodyFont: FONTS.helvetica,
  displayFont: FONTS.helvetica,
  bodySizePt: 10,
  nameSizePt: 26,
  headingSizePt: 10,
  lineHeight: 1.42,
  marginPt: 54,
  accentColor: '#334155',
  tintColor: '#CBD5E1',
  headerAlignment: 'left',
  headerDecoration: 'rule',
  headingAlignment: 'left',
  headingDecoration: 'none',
  itemLayout: 'titleFirst',
  isSubtitleItalic: false,
};

export const TEMPLATES: Record<ResumeTemplateId, Template> = {
  classic,
  clean,
  compact: {
    ...clean,
    bodySizePt: 9.5,
    nameSizePt: 19,
    headingSizePt: 9.5,
    lineHeight: 1.26,
    marginPt: 38,
    accentColor: '#111827',
    tintColor: '#E9EBEF',
    headerDecoration: 'none',
    headingDecoration: 'fill',
    itemLayout: 'singleLine',
  },
  modern: {
    ...clean,
    isAdvanced: true,
    bodyFont: FONTS.avenir,
    displayFont: FONTS.avenir,
    bodySizePt: 9.5,
    nameSizePt: 27,
    headingSizePt: 10.5,
    marginPt: 46,
    accentColor: '#1D4ED8',
    tintColor: '#E8F0FE',
    headerDecoration: 'panel',
    headingDecoration: 'thickRule',
  },
  executive: {
    ...classic,
    isAdvanced: true,
    bodyFont: FONTS.georgia,
    displayFont: FONTS.georgia,
    bodySizePt: 9.5,
    nameSizePt: 28,
    headingSizePt: 10.5,
    lineHeight: 1.45,
    accentColor: '#0F5F5A',
    tintColor: '#E3F1EF',
    headerDecoration: 'doubleRule',
    headingAlignment: 'center',
    headingDecoration: 'fill',
  },
  editorial: {
    ...clean,
    isAdvanced: true,
    bodyFont: FONTS.avenir,
    displayFont: FONTS.georgia,
    bodySizePt: 9.5,
    nameSizePt: 34,
    headingSizePt: 11,
    marginPt: 56,
    accentColor: '#8B1E3F',
    tintColor: '#D9B3BF',
    headerAlignment: 'right',
    headerDecoration: 'none',
    headingDecoration: 'topRule',
    itemLayout: 'stacked',
    isSubtitleItalic: true,
  },
  technical: {
    ...clean,
    isAdvanced: true,
    displayFont: FONTS.mono,
    displayWordSpacingEm: -0.2,
    nameSizePt: 22,
    headingSizePt: 11,
    lineHeight: 1.36,
    marginPt: 44,
    accentColor: '#5B21B6',
    tintColor: '#DDD6FE',
    headerDecoration: 'sideBar',
    headingDecoration: 'sideBar',
    itemLayout: 'singleLine',
  },
  bold: {
    ...clean,
    isAdvanced: true,
    displayFont: FONTS.condensed,
    nameSizePt: 40,
    headingSizePt: 15,
    lineHeight: 1.36,
    marginPt: 46,
    accentColor: '#B93C0B',
    tintColor: '#F3C4AC',
    headerDecoration: 'topBar',
    headingDecoration: 'rule',
    itemLayout: 'stacked',
  },
  academic: {
    ...classic,
    isAdvanced: true,
    nameSizePt: 22,
    headingSizePt: 11,
    lineHeight: 1.36,
    marginPt: 64,
    accentColor: '#1E3A5F',
    tintColor: '#8FA3BC',
    headingAlignment: 'center',
    headingDecoration: 'twoRules',
    itemLayout: 'titleFirst',
  },
};

export const TEMPLATE_IDS = vResumeTemplateId.options;
