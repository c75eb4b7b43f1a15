import {registerRootComponent} from 'expo';
import {App} from './js/App';
import {createServices} from './js/services/createServices';

const services = createServices();

registerRootComponent(() => <App services={services} />);
