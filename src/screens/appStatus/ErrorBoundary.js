import i18next from 'i18next';
import {Component} from 'react';
import Button from '../../components/Button';
import BlockingScreen from './BlockingScreen';

/** Restarting mounts the children again, which also restarts the client from what the phone has stored. */
class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <BlockingScreen
        illustration="storage-unavailable"
        title={i18next.t('common.crashed.title')}
        body={i18next.t('common.crashed.body')}>
        <Button
          icon="restart"
          label={i18next.t('common.crashed.action')}
          onPress={() => this.setState({hasError: false})}
        />
      </BlockingScreen>
    );
  }
}

export default ErrorBoundary;
