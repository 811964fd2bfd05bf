"""Runs deploy/nginx.conf on loopback. Only its addresses, paths and user are replaced."""

import ssl
import subprocess

from tests.support.child_process import ChildProcess, find_free_port
from tests.support.database import SERVER_DIRECTORY

CONFIG_PATH = SERVER_DIRECTORY.parent / "deploy" / "nginx.conf"
CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey rsa:2048 -nodes -keyout privkey.pem -out fullchain.pem"
    " -subj /CN=squadgrid -addext subjectAltName=IP:127.0.0.1"
)


class NginxProcess(ChildProcess):
    def __init__(self, directory, instance_ports):
        port = find_free_port()
        self.url = f"https://127.0.0.1:{port}"
        self._access_log_path = directory / "access.log"

        subprocess.run(CERTIFICATE_COMMAND.split(), cwd=directory, check=True, capture_output=True)
        self.ssl_context = ssl.create_default_context(cafile=directory / "fullchain.pem")

        config_path = directory / "nginx.conf"
        config_path.write_text(_build_config(directory, port, instance_ports))
        # Without a master process, killing nginx leaves no worker running.
        options = ["-e", "stderr", "-g", "daemon off; master_process off;"]
        super().__init__(["nginx", "-c", config_path, *options], port)

    def read_upstream_addresses(self, text):
        """Return the instance that answered each logged request whose URL contains `text`."""
        lines = self._access_log_path.read_text().splitlines()
        return [line.split()[-1] for line in lines if text in line]


def _build_config(directory, port, instance_ports):
    temporary_paths = "".join(
        f"{module}_temp_path {directory}/{module};"
        for module in ("client_body", "proxy", "fastcgi", "uwsgi", "scgi")
    )
    replacements = {
        "user www-data;": "",
        "pid /run": f"pid {directory}",
        "/var/log/nginx": str(directory),
        "/etc/letsencrypt/live/squadgrid.example.com": str(directory),
        "http {": f"http {{ {temporary_paths}",
        "listen 443": f"listen 127.0.0.1:{port}",
        "listen [::]:443 ssl;": "",
        ":8001;": f":{instance_ports[0]};",
        ":8002;": f":{instance_ports[1]};",
    }
    config = CONFIG_PATH.read_text()
    for original, replacement in replacements.items():
        assert original in config, f"{CONFIG_PATH} does not contain {original!r}"
        config = config.replace(original, replacement)
    return config
