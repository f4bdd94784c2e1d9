import {Component} from 'react';
import CrashScreen from './CrashScreen';

/** Restarting mounts the children again, which also restarts the client from what the phone has stored. */
class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}

export default ErrorBoundary;
