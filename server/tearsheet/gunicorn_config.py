"""Defaults for `gunicorn --config python:tearsheet.gunicorn_config`. Flags override them."""

wsgi_app = "tearsheet.wsgi:app"
bind = "127.0.0.1:5050"
# Socket.IO keeps its sessions in memory, so one process serves a port.
workers = 1
worker_class = "gthread"
# Each connected device holds one thread for its WebSocket.
threads = 200
# Longer than the idle timeout of clients and proxies, so that they close a connection first.
keepalive = 75
# A WebSocket never finishes by itself, so a shutdown would always wait the whole period.
graceful_timeout = 5
control_socket_disable = True
