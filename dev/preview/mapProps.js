/** Makes every instance of `Component`, a `forwardRef` component, render with `transform(props)`. */
export const mapProps = (Component, transform) => {
  const {render} = Component;
  Component.render = (props, ref) => render(transform(props), ref);
};
