export interface ResumeParams {
  TemplatePicker: undefined;
}
