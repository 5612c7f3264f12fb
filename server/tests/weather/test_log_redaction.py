import logging
import socket
from threading import Thread

import httpx2
import pytest
import uvicorn

from tests.weather.fake_services import WEATHER_URL


@pytest.fixture
def server_url(client):
    """Serve the app through uvicorn, whose access log TestClient bypasses."""
    server = uvicorn.Server(uvicorn.Config(client.app, log_config=None, lifespan="off"))
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        thread = Thread(target=server.run, args=([server_socket],))
        thread.start()
        yield f"http://127.0.0.1:{server_socket.getsockname()[1]}"
        server.should_exit = True
        thread.join()


def test_no_log_contains_coordinates(server_url, services, caplog):
    caplog.set_level(logging.DEBUG)
    services.nws_point.set_response(404, json={"detail": "No data for point 41.59,-93.62"})
    services.met_norway.set_response(json={"geometry": {"coordinates": [-93.62, 41.59]}})

    httpx2.get(server_url + WEATHER_URL, trust_env=False)

    assert '"GET /weather HTTP/1.1" 502' in caplog.text
    assert "41.5" not in caplog.text
    assert "93.6" not in caplog.text
