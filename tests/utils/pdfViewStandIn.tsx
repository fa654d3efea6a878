// react-native-pdf with the event traps that its native source shows:
// - iOS reports page 1 while it loads, before it goes to the `page` prop.
// - A changed prop reloads the document and resets the zoom, on both platforms.
// - A resize goes back to the `page` prop on iOS, and can report page 1 on Android.
// - Android restores the old viewport when a covering screen closes, undoing `setPage`.
import { Component } from 'react';
import { Platform, View } from 'react-native';

export const pdfViews = { current: null, loads: 0, failsToLoad: false };

const nativeProps = (props) => JSON.stringify({ ...props, style: undefined });

export default class Pdf extends Component {
  shown = null;
  zoom = 1;
  viewportWhenCovered = null;

  componentDidMount() {
    pdfViews.current = this;
    this.load();
  }

  componentDidUpdate(before) {
    if (nativeProps(before) !== nativeProps(this.props)) this.load();
    else if (JSON.stringify(before.style) !== JSON.stringify(this.props.style)) {
      this.show(Platform.OS === 'ios' ? this.props.page : 1);
    }
  }

  componentWillUnmount() {
    if (pdfViews.current === this) pdfViews.current = null;
  }

  load() {
    pdfViews.loads += 1;
    this.zoom = 1;
    void Promise.resolve().then(() => {
      if (pdfViews.failsToLoad) return this.props.onError(new Error('Load pdf failed'));
      this.props.onLoadComplete?.();
      if (Platform.OS === 'ios') this.show(1);
      this.show(this.props.page);
    });
  }

  show(page) {
    this.shown = page;
    this.props.onPageChanged(page);
  }

  setPage(page) {
    this.show(page);
  }

  cover() {
    this.viewportWhenCovered = this.shown;
  }

  uncover() {
    if (Platform.OS === 'android' && this.viewportWhenCovered) this.show(this.viewportWhenCovered);
  }

  render() {
    return <View testID="native-pdf" />;
  }
}
