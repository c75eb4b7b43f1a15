import {AboutScreen} from '../../screens/about/AboutScreen';
import {LicensesScreen} from '../../screens/about/LicensesScreen';
import {GlossaryScreen} from '../../screens/library/GlossaryScreen';
import {LandmarkScreen} from '../../screens/library/LandmarkScreen';
import {LibraryScreen} from '../../screens/library/LibraryScreen';
import {SettingsScreen} from '../../screens/settings/SettingsScreen';
import {SystemReferenceScreen} from '../../screens/systemReference/SystemReferenceScreen';

export const libraryRoutes = {
  library: {component: LibraryScreen},
  systemReference: {component: SystemReferenceScreen},
  glossary: {component: GlossaryScreen},
  landmark: {component: LandmarkScreen},
  settings: {component: SettingsScreen},
  about: {component: AboutScreen},
  licenses: {component: LicensesScreen},
};
