// A browser's gestures need no root, so Home loads none of their library.
export {Fragment as default} from 'react';
