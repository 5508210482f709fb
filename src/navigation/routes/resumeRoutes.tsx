import { ResumeImportScreen } from '../../screens/resume/import/ResumeImportScreen';
import { JobMatchScreen } from '../../screens/resume/jobMatch/JobMatchScreen';
import { ResumeCheckScreen } from '../../screens/resume/ResumeCheckScreen';
import { ResumeContactScreen } from '../../screens/resume/ResumeContactScreen';
import { ResumeEditorScreen } from '../../screens/resume/ResumeEditorScreen';
import { ResumeItemScreen } from '../../screens/resume/ResumeItemScreen';
import { ResumePreviewScreen } from '../../screens/resume/ResumePreviewScreen';
import { ResumeSectionScreen } from '../../screens/resume/ResumeSectionScreen';
import { ResumeSectionsScreen } from '../../screens/resume/ResumeSectionsScreen';
import { TemplatePickerScreen } from '../../screens/resume/TemplatePickerScreen';
import { TemplatePreviewScreen } from '../../screens/resume/TemplatePreviewScreen';
import { RootStack, slideUpOptions } from '../RootStack';

export const resumeRoutes = (
  <>
    <RootStack.Screen
      name="TemplatePicker"
      component={TemplatePickerScreen}
      options={slideUpOptions}
    />
    <RootStack.Screen name="TemplatePreview" component={TemplatePreviewScreen} />
    <RootStack.Screen name="ResumeImport" component={ResumeImportScreen} />
    <RootStack.Screen name="ResumeEditor" component={ResumeEditorScreen} />
    <RootStack.Screen name="ResumePreview" component={ResumePreviewScreen} />
    <RootStack.Screen name="ResumeCheck" component={ResumeCheckScreen} />
    <RootStack.Screen name="ResumeContact" component={ResumeContactScreen} />
    <RootStack.Screen name="ResumeSections" component={ResumeSectionsScreen} />
    <RootStack.Screen name="ResumeSection" component={ResumeSectionScreen} />
    <RootStack.Screen name="ResumeItem" component={ResumeItemScreen} />
    <RootStack.Screen name="JobMatch" component={JobMatchScreen} />
  </>
);
