import { Component } from 'react';
import { View } from 'react-native';

// A class, because Animated attaches its scroll event to the component instance behind the ref.
export class FakePagerView extends Component {
  setPage(position) {
    this.props.onPageSelected?.({ nativeEvent: { position } });
  }

  setPageWithoutAnimation(position) {
    this.setPage(position);
  }

  render() {
    return <View>{this.props.children}</View>;
  }
}
