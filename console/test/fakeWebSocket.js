/** Connects to nothing. A test drives the instances in `FakeWebSocket.instances`. */
export class FakeWebSocket {
  static OPEN = 1;
  static instances = [];

  readyState = 0;
  sentMessages = [];

  constructor() {
    FakeWebSocket.instances.push(this);
  }

  open() {
    this.readyState = FakeWebSocket.OPEN;
    this.onopen();
  }

  receive(event) {
    this.onmessage({ data: JSON.stringify(event) });
  }

  send(message) {
    this.sentMessages.push(message);
  }

  close() {
    this.readyState = 3;
    this.onclose?.();
  }
}
