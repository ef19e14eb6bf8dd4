// A label alone is not enough: a header, a caption or a button's own text can carry the same one.
import { by } from 'detox';

import { isIos } from './app';

function byNativeClass(ios, android) {
  return by.type(isIos() ? ios : android);
}

/** Android adds a row's spoken detail to its label, after a comma. */
export function control(label) {
  const literal = label.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return by
    .label(new RegExp(`^${literal}(, .*)?$`))
    .and(byNativeClass('RCTViewComponentView', 'com.facebook.react.views.view.ReactViewGroup'));
}

export function titleOfControl(label) {
  return by.text(label).withAncestor(control(label));
}

export function field(label) {
  return by.label(label).and(byNativeClass('UITextField', 'android.widget.EditText'));
}

export function scrollViewAround(matcher) {
  return byNativeClass('UIScrollView', 'android.widget.ScrollView').withDescendant(matcher);
}
