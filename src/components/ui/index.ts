export { Badge } from './Badge';
export { Button, type Action } from './Button';
export { Icon } from './Icon';
export { IconButton } from './IconButton';
export { Row } from './Row';
export { Stack } from './Stack';
export { Text } from './Text';
export { Touchable } from './Touchable';
