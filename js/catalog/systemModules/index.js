export {postureGrowthClass} from './postureGrowthClass';
export {steiner} from './steiner';
