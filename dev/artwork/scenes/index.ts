import type { Scene } from '../scene';
import { amsterdam } from './amsterdam';
import { frankfurt } from './frankfurt';
import { london } from './london';
import { mexicoCity } from './mexico-city';
import { newYork } from './new-york';
import { onboardingConnect } from './onboarding-connect';
import { onboardingPermission } from './onboarding-permission';
import { onboardingPrivacy } from './onboarding-privacy';
import { paris } from './paris';
import { regionEu } from './region-eu';
import { regionNa } from './region-na';
import { regionOther } from './region-other';
import { rioDeJaneiro } from './rio-de-janeiro';
import { sanFrancisco } from './san-francisco';
import { singapore } from './singapore';
import { sydney } from './sydney';
import { tokyo } from './tokyo';
import { toronto } from './toronto';

export const SCENES: Record<string, Scene> = {
  amsterdam,
  frankfurt,
  london,
  'mexico-city': mexicoCity,
  'new-york': newYork,
  'onboarding-connect': onboardingConnect,
  'onboarding-permission': onboardingPermission,
  'onboarding-privacy': onboardingPrivacy,
  paris,
  'region-eu': regionEu,
  'region-na': regionNa,
  'region-other': regionOther,
  'rio-de-janeiro': rioDeJaneiro,
  'san-francisco': sanFrancisco,
  singapore,
  sydney,
  tokyo,
  toronto,
};
