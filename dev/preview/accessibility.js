import {ScrollView, View} from 'react-native';
import {mapProps} from './mapProps';

const measureHitSlop = hitSlop => {
  const getInset = edge =>
    typeof hitSlop === 'number' ? hitSlop : (hitSlop[edge] ?? 0);
  return {
    hitSlopWidth: getInset('left') + getInset('right'),
    hitSlopHeight: getInset('top') + getInset('bottom'),
  };
};

/** react-native-web drops `hitSlop`. The touch target check reads it from data attributes. */
const exposeHitSlop = props =>
  props.hitSlop
    ? {...props, dataSet: {...props.dataSet, ...measureHitSlop(props.hitSlop)}}
    : props;

/** On a phone, `aria-hidden` also takes a view's controls out of the focus order. */
const disableHiddenView = props =>
  props['aria-hidden'] ? {...props, inert: true} : props;

/** On a phone, a scroll view needs no focusable content for a screen reader to scroll it. */
const addTabStop = props => ({tabIndex: 0, ...props});

export const emulateNativeAccessibility = () => {
  mapProps(View, props => exposeHitSlop(disableHiddenView(props)));
  mapProps(ScrollView, addTabStop);
};
