import ai from './ai.json';
import auth from './auth.json';
import common from './common.json';
import dataset from './dataset.json';
import estimate from './estimate.json';
import fields from './fields.json';
import guidance from './guidance.json';
import home from './home.json';
import negotiation from './negotiation.json';
import offer from './offer.json';
import paywall from './paywall.json';
import profile from './profile.json';
import resume from './resume.json';
import settings from './settings.json';
import status from './status.json';

export const en = {
  ai,
  auth,
  common,
  dataset,
  estimate,
  fields,
  guidance,
  home,
  negotiation,
  offer,
  paywall,
  profile,
  resume,
  settings,
  status,
};
