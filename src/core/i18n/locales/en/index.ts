import account from './account.json';
import alarms from './alarms.json';
import camera from './camera.json';
import code from './code.json';
import editor from './editor.json';
import jump from './jump.json';
import onboarding from './onboarding.json';
import paywall from './paywall.json';
import photo from './photo.json';
import progress from './progress.json';
import readiness from './readiness.json';
import ringing from './ringing.json';
import settings from './settings.json';
import shared from './shared.json';

export const en = {
  ...shared,
  account,
  alarms,
  camera,
  code,
  editor,
  jump,
  onboarding,
  paywall,
  photo,
  progress,
  readiness,
  ringing,
  settings,
};
